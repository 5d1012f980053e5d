// Jest resolves every map archive and glyph file to this asset id.
export default 1;
