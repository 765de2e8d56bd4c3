/** Android binds every parameter of a read as text, and null as the empty string. */
function bindAsAndroid(sql, parameters) {
  const isRead = /^\s*(SELECT|WITH)\b/i.test(sql);
  return isRead ? parameters.map(value => String(value ?? '')) : parameters;
}

function readRows(statement) {
  const rows = [];
  let columnNames;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const values = statement.get();
    const row = {};
    for (let index = 0; index < columnNames.length; index++) {
      row[columnNames[index]] = values[index];
    }
    rows.push(row);
  }
  return rows;
}

/** Returns the database adapter over `connection`, an open sql.js Database. */
export function createSqlJsDatabase(connection) {
  function runStatement(sql, parameters = []) {
    const statement = connection.prepare(sql);
    try {
      statement.bind(bindAsAndroid(sql, parameters));
      return readRows(statement);
    } finally {
      statement.free();
    }
  }

  return {
    async executeQuery(sql, parameters) {
      return runStatement(sql, parameters);
    },

    async executeBatch(statements) {
      runStatement('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) => runStatement(sql, parameters));
        runStatement('COMMIT');
      } catch (error) {
        runStatement('ROLLBACK');
        throw error;
      }
    },
  };
}
