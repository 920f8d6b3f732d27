// The five tabs, from the start of the bar to its end.

import { tabNames } from '#strings/tabs.js'

export const HOME_PATH = '/files'

export const TABS = [
  { path: HOME_PATH, label: tabNames.files, icon: 'folder-outline' },
  { path: '/photos', label: tabNames.photos, icon: 'image-multiple-outline' },
  { path: '/shared', label: tabNames.shared, icon: 'account-multiple-outline' },
  { path: '/tools', label: tabNames.tools, icon: 'qrcode' },
  { path: '/settings', label: tabNames.settings, icon: 'cog-outline' }
]
