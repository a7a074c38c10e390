from django.db import migrations

SET_STORAGE_SQL = """
    ALTER TABLE notifications_pendingbatch
    ALTER device_ids SET STORAGE {storage}, ALTER message_ids SET STORAGE {storage}
"""


class Migration(migrations.Migration):
    """Compressing the arrays delays a fan-out's first push, and a batch lives only for seconds."""

    dependencies = [("notifications", "0001_initial")]

    operations = [
        migrations.RunSQL(
            SET_STORAGE_SQL.format(storage="EXTERNAL"),
            reverse_sql=SET_STORAGE_SQL.format(storage="EXTENDED"),
        ),
    ]
