// Real files behind the part of expo-file-system's interface that keeps photos.
const fs = require('node:fs');
const path = require('node:path');

/** A test sets `document` to its own folder. */
const Paths = { document: null };

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

class Directory extends Entry {
  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
}

class File extends Entry {
  async move(target) {
    fs.renameSync(this.uri, target.uri);
  }
}

module.exports = { Directory, File, Paths };
