/** Every row of every table, in a stable order. */
export const dumpDatabase = async (driver) => {
  const tables = await driver.executeStatement(
    "select name from sqlite_schema where type = 'table'",
    [],
  );
  const dump = {};
  for (const [name] of tables)
    dump[name] = await driver.executeStatement(`select * from "${name}" order by 1, 2`, []);
  return dump;
};
