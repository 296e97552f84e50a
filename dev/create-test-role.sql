-- Creates the role of the default address in database-url.js. Run it with psql as a superuser.
SELECT 'CREATE ROLE flyleaf LOGIN CREATEDB PASSWORD ''flyleaf'''
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'flyleaf') \gexec
