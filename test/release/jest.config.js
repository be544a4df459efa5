module.exports = { rootDir: '../..', roots: ['<rootDir>/test/release'] };
