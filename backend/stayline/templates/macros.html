{% macro render_code_block(code, caption="your code") %}
<div class="panel centered">
  <div class="caption">{{ caption }}</div>
  <div class="code">{{ code }}</div>
</div>
{% endmacro %}

{% macro render_button(label, url) %}
<a class="button" href="{{ url }}">{{ label }}</a>
{% endmacro %}
