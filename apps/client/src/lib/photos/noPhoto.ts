// Stands in for a photo that the build did not find.
export default null;
