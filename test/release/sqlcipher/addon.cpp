// Exposes op-sqlite's C++ bridge to Node. It replaces only the JSI layer, which converts values.
// One translation unit compiles faster than five, because they share their headers.
#include "OPBridge.cpp"
#include "OPDumbHostObject.cpp"
#include "OPSmartHostObject.cpp"
#include "OPUtils.cpp"
#include "jsi/jsi.cpp"
#include <climits>
#include <node_api.h>

using namespace opsqlite;

// The linker requires these, which only the JSI layer reads.
std::shared_ptr<facebook::react::CallInvoker> opsqlite::invoker;
std::shared_ptr<std::atomic<bool>> opsqlite::generation_alive;

namespace {

std::string read_string(napi_env env, napi_value value) {
  size_t length = 0;
  napi_get_value_string_utf8(env, value, nullptr, 0, &length);
  std::string text(length, '\0');
  napi_get_value_string_utf8(env, value, text.data(), length + 1, nullptr);
  return text;
}

sqlite3 *read_connection(napi_env env, napi_value value) {
  void *connection = nullptr;
  napi_get_value_external(env, value, &connection);
  return static_cast<sqlite3 *>(connection);
}

// Follows `to_variant` in OPUtils.cpp: only a whole number within 32 bits binds as INTEGER.
JSVariant read_parameter(napi_env env, napi_value value) {
  napi_valuetype type;
  napi_typeof(env, value, &type);
  if (type == napi_null || type == napi_undefined) return nullptr;
  if (type == napi_string) return read_string(env, value);
  if (type != napi_number) throw std::invalid_argument("A parameter is not a SqlValue");
  double number;
  napi_get_value_double(env, value, &number);
  if (number >= INT_MIN && number <= INT_MAX && number == static_cast<int>(number))
    return static_cast<int>(number);
  return number;
}

napi_value create_value(napi_env env, const JSVariant &column) {
  napi_value value;
  if (auto *text = std::get_if<std::string>(&column))
    napi_create_string_utf8(env, text->data(), text->size(), &value);
  else if (auto *number = std::get_if<double>(&column))
    napi_create_double(env, *number, &value);
  else if (std::holds_alternative<std::nullptr_t>(column))
    napi_get_null(env, &value);
  else
    throw std::invalid_argument("A result column is not a SqlValue");
  return value;
}

// openDatabase(fileName, directory, encryptionKey)
napi_value open_database(napi_env env, napi_value *arguments) {
  sqlite3 *connection = opsqlite_open(read_string(env, arguments[0]), read_string(env, arguments[1]),
                                      false, false, read_string(env, arguments[2]));
  napi_value handle;
  napi_create_external(env, connection, nullptr, nullptr, &handle);
  return handle;
}

// executeSql(handle, sql, parameters)
napi_value execute_sql(napi_env env, napi_value *arguments) {
  uint32_t parameter_count = 0;
  napi_get_array_length(env, arguments[2], &parameter_count);
  std::vector<JSVariant> parameters;
  for (uint32_t index = 0; index < parameter_count; index++) {
    napi_value parameter;
    napi_get_element(env, arguments[2], index, &parameter);
    parameters.push_back(read_parameter(env, parameter));
  }

  BridgeResult result = opsqlite_execute(read_connection(env, arguments[0]),
                                         read_string(env, arguments[1]), &parameters);

  napi_value rows;
  napi_create_array(env, &rows);
  for (size_t row_index = 0; row_index < result.rows.size(); row_index++) {
    napi_value row;
    napi_create_object(env, &row);
    for (size_t index = 0; index < result.column_names.size(); index++)
      napi_set_named_property(env, row, result.column_names[index].c_str(),
                              create_value(env, result.rows[row_index][index]));
    napi_set_element(env, rows, row_index, row);
  }
  return rows;
}

// closeDatabase(handle)
napi_value close_database(napi_env env, napi_value *arguments) {
  opsqlite_close(read_connection(env, arguments[0]));
  return nullptr;
}

template <napi_value (*function)(napi_env, napi_value *)>
napi_value call_function(napi_env env, napi_callback_info info) {
  napi_value arguments[3];
  size_t argument_count = std::size(arguments);
  napi_get_cb_info(env, info, &argument_count, arguments, nullptr, nullptr);
  try {
    return function(env, arguments);
  } catch (const std::exception &error) {
    napi_throw_error(env, nullptr, error.what());
    return nullptr;
  }
}

} // namespace

NAPI_MODULE_INIT() {
  napi_property_descriptor functions[] = {
      {.utf8name = "openDatabase", .method = call_function<open_database>},
      {.utf8name = "executeSql", .method = call_function<execute_sql>},
      {.utf8name = "closeDatabase", .method = call_function<close_database>},
  };
  napi_define_properties(env, exports, std::size(functions), functions);
  return exports;
}
