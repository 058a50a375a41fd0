export const history = {
  search: 'Search by name',
  placeholder: 'A name that you gave a scan',
  delete: 'Delete',
  deleteNamed: 'Delete {{name}}',
  deleteMessage: '“{{name}}” and its photo will be removed for good.',
  empty: { title: 'No scans yet', message: 'Each label that you scan is saved here.' },
  noMatch: { title: 'No scan has that name', message: 'Try fewer letters, or open a scan to name it.' },
  failed: {
    title: "Couldn't open your history",
    message: 'Storage is unavailable. Nothing has been deleted.',
  },
} as const;
