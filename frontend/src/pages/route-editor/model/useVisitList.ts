import { type Stop, stopMatcher } from '@route-optimizer/core/model';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { DragListHandle } from '@/shared/ui/DragList';

/** What stands above the list. A phone has room for one. */
export type Tool = 'map' | 'search' | null;

interface VisitList {
  tool: Tool;
  query: string;
  rows: Stop[];
  /** The stop whose pin was tapped. */
  selectedId: string | null;
  changeTool: (tool: Tool) => void;
  search: (query: string) => void;
  select: (stopId: string) => void;
  /** Scrolls to a stop, or without one to where the stops begin. */
  show: (stopId: string | null) => void;
  /** For what needs the form and every stop in the list. */
  outsideSearch: (action: () => void) => void;
}

/** Left above a row that is scrolled to: enough for the heading and a notice. */
const ROOM_ABOVE = 140;
/** A list cannot scroll to rows that it has not laid out. */
const LAYOUT_MS = 100;

/** Which stops the editor's list holds, and where it is scrolled to. */
export function useVisitList(
  list: RefObject<DragListHandle | null>,
  visits: Stop[],
  rowHeight: number
): VisitList {
  const [tool, setTool] = useState<Tool>(null);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const rows = useMemo(
    () => visits.filter(stopMatcher(query)),
    [visits, query]
  );

  // The form fills a phone's screen, so stops that were just added are brought into view.
  const shownCount = useRef(visits.length);
  const planned = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    const firstNew = shownCount.current;
    shownCount.current = visits.length;
    if (visits.length <= firstNew) return undefined;
    planned.current = setTimeout(
      () => list.current?.scrollToRows(firstNew * rowHeight - ROOM_ABOVE),
      LAYOUT_MS
    );
    return () => clearTimeout(planned.current);
  }, [list, visits.length, rowHeight]);

  function search(text: string): void {
    setQuery(text);
    list.current?.scrollToTop();
  }

  function changeTool(next: Tool): void {
    if (tool === 'search' || next === 'search') search('');
    setSelectedId(null);
    setTool(next);
  }

  function show(stopId: string | null): void {
    const index = stopId ? visits.findIndex(({ id }) => id === stopId) : 0;
    const room = tool === 'map' ? 0 : ROOM_ABOVE;
    if (index < 0) list.current?.scrollToTop();
    else list.current?.scrollToRows(index * rowHeight - room);
  }

  function select(stopId: string): void {
    setSelectedId(stopId);
    show(stopId);
  }

  function outsideSearch(action: () => void): void {
    clearTimeout(planned.current);
    if (tool !== 'search') return action();
    changeTool(null);
    planned.current = setTimeout(action, LAYOUT_MS);
  }

  return {
    tool,
    query,
    rows,
    selectedId,
    changeTool,
    search,
    select,
    show,
    outsideSearch,
  };
}
