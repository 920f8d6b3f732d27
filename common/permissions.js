// What a share can allow beyond viewing and downloading.

export const PERMISSIONS = ['upload', 'delete', 'rename', 'reshare']

export const VIEW_ONLY = { upload: false, delete: false, rename: false, reshare: false }

export const ALL_PERMISSIONS = { upload: true, delete: true, rename: true, reshare: true }
