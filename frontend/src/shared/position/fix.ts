export type FixListener = (fix: {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}) => void;
