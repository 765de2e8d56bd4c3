// Regenerates data/vinPatterns.csv.gz from a SQLite copy of NHTSA's vPIC database, with the sqlite3
// command. docs/map-data.md says where to get that copy.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

const OUTPUT_URL = new URL('../data/vinPatterns.csv.gz', import.meta.url);

// Element 28 is the model. Vehicle types 2, 3 and 7 are cars, trucks and multipurpose vehicles.
const QUERY = `
  SELECT DISTINCT
    Wmi.Wmi AS wmi,
    Wmi_VinSchema.YearFrom AS first_year,
    Wmi_VinSchema.YearTo AS last_year,
    upper(Pattern.Keys) AS pattern,
    CASE Make.Name
      WHEN 'RIVIAN' THEN 'Rivian'
      WHEN 'KARMA' THEN 'Karma'
      WHEN 'KANDI' THEN 'Kandi'
      WHEN 'NIKOLA ' THEN 'Nikola'
      WHEN 'RIMAC' THEN 'Rimac'
      WHEN 'SAAB' THEN 'Saab'
      WHEN 'FF' THEN 'Faraday Future'
      WHEN 'AUTOMOBILI PININFARINA' THEN 'Automobili Pininfarina'
      WHEN 'MULLEN AUTOMOTIVE INC.' THEN 'Mullen'
      WHEN 'LION ELECTRIC MANUFACTURING USA INC.' THEN 'Lion Electric'
      ELSE trim(Make.Name)
    END AS make,
    CASE Model.Name
      WHEN 'PS1' THEN 'Polestar 1'
      WHEN 'PS2' THEN 'Polestar 2'
      WHEN 'Ariya Hatchback' THEN 'Ariya'
      WHEN 'Ariya MPV' THEN 'Ariya'
      WHEN 'Kicks MPV' THEN 'Kicks'
      ELSE trim(Model.Name)
    END AS model
  FROM Pattern
  JOIN Wmi_VinSchema ON Wmi_VinSchema.VinSchemaId = Pattern.VinSchemaId
  JOIN Wmi ON Wmi.Id = Wmi_VinSchema.WmiId
  JOIN Model ON Model.Id = Pattern.AttributeId
  JOIN Make_Model ON Make_Model.ModelId = Model.Id
  JOIN Make ON Make.Id = Make_Model.MakeId
  WHERE Pattern.ElementId = 28 AND Wmi.VehicleTypeId IN (2, 3, 7)
  ORDER BY wmi, make, model, pattern, first_year, last_year`;

const [databasePath] = process.argv.slice(2);
if (!databasePath) {
  console.error('Usage: npm run generate:vin-patterns -- VPIC.db');
  process.exit(1);
}

const csv = execFileSync('sqlite3', ['-readonly', '-csv', '-header', databasePath, QUERY], {
  maxBuffer: Infinity,
});
writeFileSync(OUTPUT_URL, gzipSync(csv, { level: 9 }));
