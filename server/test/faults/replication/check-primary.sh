#!/bin/sh
# HAProxy's external check. It succeeds only for the primary of the group.
mysql --no-defaults --host="$HAPROXY_SERVER_ADDR" --port="$HAPROXY_SERVER_PORT" --user=root \
  --connect-timeout=1 --skip-column-names --execute="
    SELECT member_role FROM performance_schema.replication_group_members
    WHERE member_id = @@server_uuid AND member_state = 'ONLINE'" | grep -q PRIMARY
