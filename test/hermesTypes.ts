// Hermes lacks these, though Jest and Chromium have them. The type check fails here if a setting or a
// dependency's types should ever let them in.

// @ts-expect-error
Object.groupBy([], String);
// @ts-expect-error
Map.groupBy([], String);
// @ts-expect-error
new Set().values().map(String);
// @ts-expect-error
new Set().union(new Set());
