import packageLock from '~/package-lock.json';

// With a second copy, Auth fails to register or `instanceof FirebaseError` is false.
it.each(['@firebase/app', '@firebase/util'])('installs one copy of %s', (name) => {
  const paths = Object.keys(packageLock.packages).filter((path) => path.endsWith(`/${name}`));

  expect(paths).toEqual([`node_modules/${name}`]);
});
