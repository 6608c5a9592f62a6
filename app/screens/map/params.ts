export type MapParams = {
  Map: { hall?: string; session?: string; exhibitor?: string } | undefined;
};
