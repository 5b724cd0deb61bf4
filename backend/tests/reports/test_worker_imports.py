import subprocess
import sys

from dev.environment import BACKEND_DIRECTORY

PRINT_MODULES_SCRIPT = "import sys, stayline.reports.document; print(*sys.modules)"


def test_a_report_worker_imports_no_server_library():
    output = subprocess.check_output(
        [sys.executable, "-c", PRINT_MODULES_SCRIPT], cwd=BACKEND_DIRECTORY, text=True
    )

    assert {"fastapi", "pydantic", "sqlalchemy"} & set(output.split()) == set()
