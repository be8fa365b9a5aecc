// Makes a sound or font import its own path, so that the doubles can tell the files apart.
module.exports = { process: (_, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }) };
