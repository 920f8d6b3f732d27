// The native half of React Native's XMLHttpRequest, fetch and FileReader, sending real HTTP.

import { readFileSync } from 'node:fs'
import { request } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

import { DeviceEventEmitter, Platform } from 'react-native'

export function createNativeNetworking ({ realPath }) {
  const blobs = []
  let lastIosId = 0

  function readBody ({ string, uri }) {
    return uri ? readFileSync(uri.startsWith('file:') ? fileURLToPath(uri) : realPath(uri)) : string
  }

  function keepAsBlob (bytes) {
    blobs.push(bytes)

    return { blobId: String(blobs.length - 1), offset: 0, size: bytes.length }
  }

  function send ({ id, method, url, headers, data, responseType, incrementalUpdates }) {
    const emit = (event, ...values) => DeviceEventEmitter.emit(event, [id, ...values])
    const body = readBody(data)

    async function onResponse (response) {
      const bytes = await buffer(response)

      if (body) emit('didSendNetworkData', body.length, body.length)
      emit('didReceiveNetworkResponse', response.statusCode, response.headers, url)
      if (incrementalUpdates) emit('didReceiveNetworkDataProgress', bytes.length, bytes.length)
      emit('didReceiveNetworkData', responseType === 'blob' ? keepAsBlob(bytes) : bytes.toString())
      emit('didCompleteNetworkResponse', null)
    }

    request(url, { method, headers, agent: false }, onResponse)
      .on('error', (error) => emit('didCompleteNetworkResponse', error.message))
      .end(body)
  }

  function sendAsIos (query, giveId) {
    lastIosId += 1
    giveId(lastIosId)
    send({ ...query, id: lastIosId })
  }

  function sendAsAndroid (method, url, id, headers, data, responseType, incrementalUpdates) {
    send({ id, method, url, headers: Object.fromEntries(headers), data, responseType, incrementalUpdates })
  }

  return {
    Networking: { sendRequest: Platform.OS === 'ios' ? sendAsIos : sendAsAndroid, abortRequest () {} },
    FileReaderModule: {
      readAsText: async ({ blobId }) => blobs[blobId].toString(),
      readAsDataURL: async ({ blobId }) => `data:;base64,${blobs[blobId].toString('base64')}`
    }
  }
}
