"""A small ORM that, like Odoo's, refuses unknown models, fields and ids."""

import operator
from contextlib import contextmanager
from datetime import UTC, datetime
from itertools import count

from erp.tests.odoo.fake.errors import OdooError
from erp.tests.odoo.fake.schema import (
    REQUIRED,
    Computed,
    Many2many,
    Many2one,
    One2many,
    build_schema,
)

OPERATORS = {
    "=": operator.eq,
    "!=": operator.ne,
    ">": operator.gt,
    ">=": operator.ge,
    "in": lambda value, options: value in options,
    "like": lambda value, text: text in (value or ""),
}


def format_current_time():
    return datetime.now(UTC).strftime("%Y-%m-%d %H:%M:%S")


class Database:
    """A record is a dict of its stored fields and "_model"."""

    def __init__(self, version):
        self.version = version
        self.schema = build_schema(version)
        self.tables = {model: {} for model in self.schema}
        self.id_sequence = count(1)

    @contextmanager
    def open_transaction(self):
        snapshot = {
            model: {record_id: dict(record) for record_id, record in table.items()}
            for model, table in self.tables.items()
        }
        try:
            yield
        except OdooError:
            self.tables = snapshot
            raise

    def get_field(self, model, name):
        if name not in self.schema.get(model, {}):
            raise OdooError("builtins.ValueError", f"Invalid field {name!r} on model {model!r}")
        return self.schema[model][name]

    def get_record(self, model, record_id):
        if record_id not in self.tables[model]:
            raise OdooError("MissingError", f"Record does not exist: {model}({record_id},)")
        return self.tables[model][record_id]

    def get_value(self, record, name):
        field = self.get_field(record["_model"], name)
        return field.compute(self, record) if isinstance(field, Computed) else record[name]

    def get_related(self, record, name):
        match self.get_field(record["_model"], name):
            case Many2one(model):
                return [self.get_record(model, record[name])] if record[name] else []
            case Many2many(model):
                return self.search(model, [("id", "in", record[name])])
            case One2many(model, inverse_field):
                return self.search(model, **{inverse_field: record["id"]})

    def get_path_values(self, record, path):
        *relation_names, name = path.split(".")
        records = [record]
        for relation_name in relation_names:
            records = [
                other for entry in records for other in self.get_related(entry, relation_name)
            ]
        return [self.get_value(entry, name) for entry in records]

    def match_domain(self, record, domain):
        results = []
        for term in reversed(domain):
            if term == "|":
                results.append(results.pop() | results.pop())
            else:
                path, operator_name, operand = term
                values = self.get_path_values(record, path)
                results.append(any(OPERATORS[operator_name](value, operand) for value in values))
        return all(results)

    def search(self, model, domain=(), /, **values):
        domain = [*domain, *((name, "=", value) for name, value in values.items())]
        return [entry for entry in self.tables[model].values() if self.match_domain(entry, domain)]

    def read(self, record, specification):
        values = {"id": record["id"]}
        for name, options in specification.items():
            if "fields" not in options:
                values[name] = self.get_value(record, name)
                continue
            related = [
                self.read(entry, options["fields"]) for entry in self.get_related(record, name)
            ]
            is_single = isinstance(self.get_field(record["_model"], name), Many2one)
            values[name] = next(iter(related), False) if is_single else related
        return values

    def create(self, model, /, **values):
        record = {"_model": model}
        for name, field in self.schema[model].items():
            if field is REQUIRED and name not in values:
                raise OdooError("ValidationError", f"A mandatory field is not set: {name}")
            record[name] = {Many2one: False, Many2many: ()}.get(type(field), field)
        record |= {"id": next(self.id_sequence), "create_date": format_current_time()}
        self.tables[model][record["id"]] = record
        self.write(record, **values)
        return record

    def write(self, record, /, **values):
        record["write_date"] = format_current_time()
        for name, value in values.items():
            field = self.get_field(record["_model"], name)
            if isinstance(field, One2many | Many2many):
                for command in value:
                    self.run_command(record, name, command)
            elif isinstance(field, Many2one):
                record[name] = self.get_record(field.model, value)["id"]
            else:
                record[name] = value

    def run_command(self, record, name, command):
        match self.get_field(record["_model"], name), command:
            case One2many(model, inverse_field), [0, 0, values]:
                self.create(model, **values, **{inverse_field: record["id"]})
            case Many2many(model), [0, 0, values]:
                record[name] += (self.create(model, **values)["id"],)
            case Many2many(model), [1, related_id, values]:
                self.write(self.get_record(model, related_id), **values)
            case Many2many(model), [4, related_id]:
                record[name] += (self.get_record(model, related_id)["id"],)
            case _:
                raise OdooError("builtins.ValueError", f"Invalid command for {name}: {command}")

    def delete(self, record):
        del self.tables[record["_model"]][record["id"]]
