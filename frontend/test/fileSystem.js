// Real files behind the part of expo-file-system's interface that the app uses. As in its Swift and
// Kotlin sources, nothing is overwritten unasked, and deleting what is missing fails.
const fs = require('node:fs');
const path = require('node:path');

/** A test sets these to its own folders. */
const Paths = { document: null, cache: null };
const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

function refuseExisting(uri) {
  if (fs.existsSync(uri)) throw new Error('Destination already exists');
}

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  info() {
    return { modificationTime: fs.statSync(this.uri).mtimeMs };
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create({ idempotent }) {
    if (!idempotent) refuseExisting(this.uri);
    fs.mkdirSync(this.uri, { recursive: true });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

class File extends Entry {
  create({ overwrite }) {
    if (!overwrite) refuseExisting(this.uri);
    fs.writeFileSync(this.uri, '');
  }

  write(bytes) {
    fs.writeFileSync(this.uri, bytes);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }

  open(mode) {
    const file = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(file, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => void fs.writeSync(file, bytes),
      close: () => fs.closeSync(file),
    };
  }

  async copy(folder) {
    const target = path.join(folder.uri, this.name);
    refuseExisting(target);
    fs.copyFileSync(this.uri, target);
  }

  async move(target) {
    refuseExisting(target.uri);
    fs.renameSync(this.uri, target.uri);
  }
}

module.exports = { Directory, File, FileMode, Paths };
