from collections.abc import Mapping

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("stayline"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    auto_reload=False,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_path: str, context: Mapping[str, object]) -> str:
    """Render a file in stayline/templates. Values are escaped in .html files only."""
    return environment.get_template(template_path).render(context)
