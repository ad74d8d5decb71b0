import { createContext, use, type ReactElement, type ReactNode } from 'react';

const Header = createContext<ReactNode>(null);
const Footer = createContext<ReactNode>(null);

interface ListEndsProps {
  header: ReactNode;
  footer?: ReactNode;
  /** A list that is given `ListHeader` and `ListFooter`. */
  children: ReactElement;
}

/** Hands a list its header and footer from outside, since as props each change to them would redraw every cell. */
export function ListEnds({
  header,
  footer,
  children,
}: ListEndsProps): ReactElement {
  return (
    <Header value={header}>
      <Footer value={footer}>{children}</Footer>
    </Header>
  );
}

export function ListHeader(): ReactNode {
  return use(Header);
}

export function ListFooter(): ReactNode {
  return use(Footer);
}
