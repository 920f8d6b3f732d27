// Which pages stay open as a person moves about, and which links lead anywhere.

import { test } from 'node:test'

import { expect } from 'expect'

import { pathOfLink } from '#views/navigation/deep-link.js'
import { NO_PAGES, pagesAfter } from '#views/navigation/open-pages.js'

const ID = '0b9c1f1e-6c7d-4f0a-9d55-2f4f4f7f8a10'

const move = (action) => (pathname) => ({ action, location: { pathname, key: `key of ${pathname}` } })
const [push, pop, replace] = ['PUSH', 'POP', 'REPLACE'].map(move)

const after = (...moves) => [pop('/files'), ...moves].reduce(pagesAfter, NO_PAGES)
const paths = (pages) => pages.map((page) => page.location.pathname)

test('going back closes every page in front of the one returned to', () => {
  const { stack } = after(push('/folders/a'), push('/folders/b'), push('/folders/c'), pop('/folders/a'))

  expect(paths(stack)).toEqual(['/files', '/folders/a'])
})

test('a page that replaces another takes its place', () => {
  const { stack } = after(push('/backup'), replace('/transfers'))

  expect(paths(stack)).toEqual(['/files', '/transfers'])
})

test('choosing a tab closes the pages that were opened from the last one', () => {
  const { stack } = after(push('/folders/a'), push('/photos'))

  expect(paths(stack)).toEqual(['/photos'])
})

test('a visited tab stays open, once', () => {
  const { tabs } = after(push('/photos'), push('/files'), push('/photos'))

  expect(paths(tabs)).toEqual(['/files', '/photos'])
})

test('a link to an item is followed however another app has dressed it', () => {
  const links = [`khizana://view/${ID}`, `KHIZANA://view/${ID.toUpperCase()}/`, `khizana://view/${ID}?from=chat`]

  expect(links.map(pathOfLink)).toEqual(links.map(() => `/view/${ID}`))
})

test('a link to anything but an item leads nowhere', () => {
  const links = [
    'khizana://settings/delete-account',
    'khizana://folders/../me',
    `khizana://view/${ID}/../../trash`,
    `https://example.com/view/${ID}`
  ]

  expect(links.map(pathOfLink)).toEqual(links.map(() => null))
})
