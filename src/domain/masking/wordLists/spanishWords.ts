import { WordList } from '../text/WordList';

/** Base forms, irregular forms, and inflections that are also names. */
export const SPANISH_WORDS = new WordList(`
abandonar abandono abierto abogado abordar aborto abrazar abrazo abrir abstinencia abuelo aburrido aburrir
abusar abuso acabar academia acceder acceso accidente aceptar acerca acercar aclarar acompanar aconsejar
acordar acosar acoso acostar actitud activar activo acto actual actuar acudir acuerda acuerdo acuesta acumular
acusar adaptar adecuado adelante adelgazar ademas adherencia adicto admitir adolescente adoptar adulto afectar
afectivo afecto afirmar afrontar agenda agendar agitar agobiar agobio agosto agotar agradable agradecer
agredir agresivo agua aguantar agudo ahogar ahogo ahorrar aire aislar ajustar ajuste alarma alcanzar alcohol
alegre alegria alejar alerta alimentar alimento aliviar alivio alma almorzar almuerza almuerzo alquiler alta
alterar alternativa alto alumno ama amable amado amanecer amante amar amarillo ambiente ambivalente amenaza
amenazar amigo amistad amor amplio analisis analizar anciano andar anillo animal animar animo aniversario ano
anoche anotar ansiedad ansioso anterior anticipar antiguo anular anunciar apagar aparecer apartamento apartar
apatia apego apellido apenas apetecer apetito aplazar aplicar aportar apostar apoyar apoyo apreciar aprender
apretar aprieta aprobar aprox apuesta apuntar arbol area arma armario armas arreglar arrepentir arriba asco
asear asegurar aseo asertivo asignar asignatura asistir asociar aspecto asumir asunto asustar atacar ataque
atender atento atiende atracon atras atrasar atrever audiencia audio aula aumentar aumento ausencia ausente
auto autobus autocritica autocuidado autoestima autoexigencia autolesion autorregistro avance avanzar aventura
avergonzar avion avisar aviso ayuda ayudar ayuno azul bailar baile baja bajar bajo bajon balance banar banco
banda bano bar barrera barrio base basico bastante basura bateria bebe beber bebida beca bella bello beneficio
beso biblioteca bicicleta bienestar blanca blanco bloquear bloqueo boca boda bolsa bonito borde borracho
borrar botella bravo brazo breve broma bronca brote bueno burla burlar buscar busqueda caballo cabeza cabo
cabra cadena cae caer cafe caida caigo caja callar calle calma calmar calor cama camas cambiar cambio caminar
caminata camino camion campo campos cana canales cancelar cancer cansancio cansar cantar capaz cara caracter
carcel carga cargar cargo carino carne caro carrera carretera carro carta casa casar casas caso castigar
castigo causa causar cayo celebrar celos celoso celular cena cenar central centrar centro cerca cercano
cerebro cerrar certificado cerveza charla chat chico chocar choque ciclo cielo cierra cierre cierto cigarro
cine circulo cirugia cita citar ciudad clara claro clase clave cliente clinica cobrar cocaina coche cocina
cocinar coger cognitivo coherente coincidir colaborar cole colega colegio colgar colocar color comedor
comentar comentario comenzar comer comida comienza comienzo companero compania comparar compartir completar
completo complicar comportar compra comprar comprender comprobar comprometer compromiso comun comunicar
concentrar concreto conduce conducir conducta conductual conectar confesar confianza confiar confiesa
confirmar conflicto confundir confuso conjunto conocer consciente consecuencia conseguir consejo conservar
considerar consigue constante construir consuelo consulta consultar consultorio consumir consumo contactar
contacto contar contener contenido contento contestar contexto continuar conto contrato control controlar
convencer conversar convivir copa copia corazon coro corona corporal correcto corregir correo correr cortar
corte cortes corto cosa costa costar costumbre crear crecer cree creencia creer creyo crianza criar crisis
criterio critica criticar cronico cruz cruzar cuaderno cuadro cuarto cubrir cuchillo cuelga cuello cuenta
cuento cuerpo cuesta cuestionar cuestionario cuidado cuidador cuidar culpa culpable culpar cumpleanos cumplir
cunado cura curso custodia da daba dan danar dando dano dar dato dcha deber deberes debil decia decidir decir
declarar dedicar dedo defender defensa deficit defiende definir dejar delante delgado demanda demasiado
demostrar demuestra dentro denuncia denunciar departamento depender deporte depresivo deprimir derecho derivar
desahogar desaparecer desarrollar desarrollo desayunar desayuno desbordar descansar descanso descartar
desconectar desconfiar describir descubrir desear deseo desesperanza despacho despedir despertar despide
despidieron despido despierta despierto destacar detalle detectar detener detonante detras deuda devolver
devuelve di dia diagnostico dialogo diario dibujar dibujo dice dicen dicho diciendo diente dieron dieta
diferente dificil diga digo dije dijeron dijo dinero dio dios direccion directo director dirigir disculpar
discurso discutir disenar disfrutar disminuir disparar disponible dispuesto distancia distinto distraer
divertir divorciar divorcio doble doctor documento doler dolor dolores domicilio dormir dormitorio dosis doy
droga ducha duchar duda dudar duele duelen duelo dueno duerme duermo dulce durar durmiendo durmio duro dx
echar economico edad edificio educar efecto eficaz eh ejemplo ejercicio elaborar elegir elevar elige eliminar
embarazada embarazo emergencia emocional empatia empeorar empezar empieza empleado empleo empresa empujar
enamorar encantar encargado encargar encender encerrar encima encontrar encuadre encuentra encuentro energia
enfadar enfado enfermar enfermero enfermo enfocar enfrentar enganar engordar enojar enojo ensayar ensayo
ensenar entender enterar entero entiende entierro entorno entrada entrar entregar entrenador entrenar
entrevista enviar envidia episodio epoca equilibrio equipo equivocar error escala escalera escapar escaso
escena escolar esconder escondido escribir escrito escuchar escuela esfuerzo espacio espalda especial espejo
espera esperanza esperar esposo esquema estable establecer estado estancia estilo estimulo estomago estrategia
estrella estres estresar estructura estudiante estudiar estudio etapa eutimico evaluar evento evidencia evitar
evolucion examen exceso exigente exigir existir exito expareja expectativa expediente experiencia explicar
explorar explotar exponer expresar expulsar externo extranar extrano fabrica facil facilitar factor factura
facultad fallar fallecer fallo falso falta faltar familia familiar farmacia farmaco fase fatal fatiga favor fe
fecha feliz feo festivo ficha fiebre fiesta figura fijar fijo fin final finalizar finde firma firmar fisico
flojo flor flores foco fondo forma formar formulario fortaleza forzar foto fracasar fracaso frase frecuente
frenar frente frio frontera frustrar fuego fuente fuentes fuera fuerte fuerza fumar funcionar funeral futbol
futuro gana ganar garganta gastar gasto gato general generar gente gerente gestionar gesto gimnasio gloria
golpe golpear gordo grabar gracia grado gradual gran grande grave gripe gris gritar grito grupo guardado
guardar guarderia guardia guerra guia guiar gustar gusto habilidad habitacion habito habitual hablar hacer
haga hago hambre hara hare harto hecho herencia herida herir hermano herramienta hice hicieron hicimos hierro
higiene hijo hilo historia hizo hogar hoja hombre hombro hora horario horizonte horrible hospital hotel hueso
huir humillar humor hundir huye iba ida idea identificar idioma iglesia ignorar igual ilusion imagen imaginar
impacto impedir implicar importante importar imposible impulsivo impulso incapaz incluir incluso incomodo
incumplir indicar individual infancia infantil infarto infiel informar informe ingesta ingresar ingreso
inicial iniciar inicio injusto inmediato inquieto inseguro insistir insomnio instituto insultar insulto
intenso intentar intento interes interesar interior interno interpretar interrumpir intimo introducir
intrusivo inutil inventario invierno invitar ir ira irritable irritar isla izq izquierdo jamas jardin jefe
jerarquia jornada joven jubilar juega juegan juego juez jugar juguete juicio junta juntar junto jurado
justificar justo juzgado juzgar laboral lado lagrima largo lastima lavar leal leche lectura leer legal lejos
lengua lenguaje lento leo letra levantar leve ley leyo libre libro licencia ligero limitar limite limpiar
limpieza limpio linda lindo linea lio lista listo llamada llamar llamas llamo llanto llave llegada llegar
llenar lleno llevar llorar lloroso llueve lluvia local loco lograr logro luces luchar lugar luna luz madera
madre madrugada maduro maestro mal malestar malo maltrato mama manana mandar mando manejar manejo manera
manifestar mano manta mantener mantiene mantuvo mapa maquina mar marca marcar marcha marchar marco marcos
mareo marido marina marino mascota mata matar materia material materno matrimonio maximo mayor mediano
medicamento medicar medico medida medio mediodia medir meditar mejor mejorar mejoria memoria mencionar menor
mensaje mensual mental mente mentir mentira menudo mercado merecer merienda mes mesa meta metafora meter
metodo metro miedo miembro miente milagro milagros miles mina minas minimizar minimo minuto mirada mirar mitad
mixto moda modelo moderado modificar modo molestar molesto momento mono montana montar monte montes mora
morder moreno morir mostrar motivar motivo moto mover movil mudanza mudar mudo muere muerte muerto muestra
mueve mujer multa mundo muneca murio muro musica nacer nacimiento nadar nariz narrar natural nausea necesario
necesitar negar negativo negociar negocio negro nervio nervioso neutro niega nieto nieve nieves nino nivel
noche nocturno nombrar nombre norma normal normalizar norte nota notar noticia novedad novio nube nudo nuera
nuevo numero obedecer objetivo objeto obligar obra observar obsesivo obtener ocio ocultar ocupar ocurrir odiar
odio oferta oficina ofrecer oido oir ojo ola oler olor olvidar olvido onda operar opinar oportunidad oposicion
orden ordenador ordenar organizar orgullo orgulloso orientar origen oscuro otono oye pac paciencia paciente
pactar pacto padecer padre pagar pagina pago pais palabra palma pan panico pantalla papa papel paquete parada
paralizar parar parcial parecer pared paredes pareja paro parque parte participar partida partido partir parto
pasado pasar pasear paseo pasillo pasivo paso pastilla paterno patio patron pausa pauta pautar paz pecho pedir
pegar pelea pelear pelicula peligro pelo pena pendiente pensar pension peor pequeno percibir perder perdida
perdon perdonar perfecto perfil periodo permanecer permiso permitir perro persistir persona personal
pertenecer pesadilla pesar peso pico pide piden pidio pie piedra piel piensa pienso pierde pierna pieza pilar
pintar piscina piso placer plan planear planificar plano planta plantear plata plato playa plaza plazo pleno
pobre poder podra podria policia poner pongo porro portal portar posible positivo posponer posterior postura
practica practicar precio preciso preferir prefiere pregunta preguntar premio preocupar preparar presencia
presencial presentar presente presion presionar prestamo prestar prevenir previo primaria primavera primo
principal principio prisa privado probable probar problema procesar proceso producir profe profesional
profesor profundo programa programar progresivo progreso prohibir prometer pronto propio proponer propongo
propuesta propuse propuso protector proteger protocolo provocar proximo proyecto prueba psicoeducacion
psicologo psiquiatra pte publico pudo pueblo pueda puede pueden puedo puente puerta puerto pues puesto pulso
punto puntual puntuar purga puse puso quedar queja quejar quemar querer quiere quieren quiero quieto quincenal
quiso quitar rabia rabieta raiz rama rapido raro rasgo rato razon reaccionar real realizar rebajar recado
recaer recaida receta recetar rechazar rechazo recibir recibo reciente reclamar recoger recomendar reconocer
recordar recreo recuerda recuerdo recuperar recurrente recurso red redactar reducir reestructurar referir
refiere refirio reflejar reflexionar reforzar refuerzo regalar regalo registrar registro regla regresar
regular reina reir relacionar relajar relatar relato reloj remedios remitir rendir renunciar repasar repaso
repente repetir repite reportar reposo reprochar resaca reserva residencia resistir resolver respecto respetar
respeto respirar responder responsable respuesta restaurante resto resultado resultar resumen retirar retiro
reto retomar retrasar retraso reunir revisar rey reyes rezar rico rie riesgo rigido rio rios risa ritmo ritual
robar robo roca rodilla rojas rojo rol romper ronda ropa rosa rosas rota roto rubia rubio ruido rumiar ruptura
rutina sabe saber sacar sala salario salas saldra sale salgo salida salir salon saltar salto salud saludar
salvar sangre sano santo santos satisfecho se sean seco secreto secundaria sed seguir seguro sem semana
semanal semestre senal senalar sencillo senor sensible sentar sentido sentir sepa separar serie serio servicio
servir sesion severo sexo sexual siente sienten siento sierra siesta siga significar sigue siguen siguiente
siguio silencio silla simple sincero sindrome sintiendo sintio sintoma sistema sitio situar sobrecarga sobrino
social socio socorro sofa sol soledad soler solicitar solo soltar soltero solucionar somatico sombra sonar
sonido sonreir sonrisa soportar sorprender sospecha sospechar sostener suave subida subir suceder sucio sudar
sudor suegro sueldo suele suelo suelta suena sueno suerte suficiente sufrir sugerir sugiere sugiero suicida
suicidio suma sumar superar superior supermercado supervisar supo suponer sur surgir suspender suspenso
sustancia susto susurrar tabaco tabla taller tampoco tapar taquicardia tardar tarde tarea tarjeta taza teatro
techo tecnica tele telefono tema temblar temblor temer temor temporada temprano tendencia tender tendra tener
tenga tengo tenso terapeuta terapia terminar terror tesis test testigo texto tiempo tienda tienen tierra
timido tio tipico tipo tirado tirar titulo tocar tolerar toma tomar tome tono tonto toro torre torres total
toxico trabajador trabajar trabajo trae traer traera trafico tragar traicionar traiga trajo tramite tranquilo
transporte trasladar traslado trastorno tratar trato trauma tren triste tristeza tto turno tutor tutoria tuve
tuvo ud uds ultimo unico unir urgencia urgente usar uso util utilizar va vaca vacio vale valer validar
valiente valle valor valorar vamos van vaso vaya ve vea veces vecino vela vencer vender vendra venga venir
venta ventana veo ver verano verbal verbalizar verdad verde verguenza vestir vez vi via viajar viaje victima
victoria vida video videojuego videollamada viejo viene vienen viento vigilar villa vimos vinculo vinieron
vino vio violencia violento virtual vision visita visitar vista visto vital viudo vivienda vivir vivo volar
voluntad volver vomitar vomito voy voz vuelo vuelta vuelto vuelve vuelven vulnerable yendo yerno zapato zona
`);
