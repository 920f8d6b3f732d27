// What a folder's zip would hold, and what it would leave out.

export function archivePlanQuery ({ api, folderId }) {
  return {
    queryKey: ['archivePlan', folderId],
    queryFn: ({ signal }) => api.content.archivePlan({ folderId, signal }),
    // It depends on which locks are open at this moment.
    gcTime: 0,
    meta: { persist: false }
  }
}
