const MESSAGES = {
  read: "This device's storage couldn't be read. Close the app and open it again.",
  write: "Not saved: this device's storage is full or unavailable. Free some space and try again.",
}

export class StorageError extends Error {
  constructor(operation: keyof typeof MESSAGES, cause: unknown) {
    super(MESSAGES[operation], { cause })
    this.name = 'StorageError'
  }
}
