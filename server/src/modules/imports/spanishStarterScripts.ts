import type {StarterCategory} from './starterScripts.ts';

/** `starterCategories` in Spanish, worded to suit a sender and a recipient of any gender. */
export const spanishStarterCategories: StarterCategory[] = [
  {
    name: 'Con curiosidad',
    icon: 'sparkles',
    scripts: {
      'Primer saludo': {
        Cercano:
          '¡Hola, {first_name}! Gracias por preguntar a qué me dedico. No quiero llenarte de detalles, así que cuéntame: ¿qué te llamó la atención?',
        Breve: 'Hola, {first_name}. Me alegra que preguntes. ¿Qué te gustaría saber primero?',
      },
      'Le gustó una publicación': {
        Cálido:
          '¡Hola, {first_name}! Gracias por el cariño en mi publicación. Si quieres saber más, te cuento con gusto. Y si solo me estabas animando, también te lo agradezco.',
        Directo:
          'Hola, {first_name}. Gracias por reaccionar a mi publicación. ¿Quieres que te envíe los detalles?',
      },
      'Nos presentó alguien': {
        Cercano:
          'Hola, {first_name}. Me comentaron que quizá tengas preguntas sobre lo que ofrezco. ¿Te parece bien si te envío un resumen? Puedes decirme que no con toda confianza.',
      },
    },
  },
  {
    name: 'Con dudas',
    icon: 'question',
    scripts: {
      '¿De verdad funciona?': {
        Sincero:
          'Es la pregunta correcta, {first_name}. No es para todo el mundo y no puedo prometerte que te va a gustar. Cuéntame qué buscas y te diré con franqueza si creo que encaja.',
        Breve: 'Buena pregunta, {first_name}. ¿Qué necesitarías ver para decidir por tu cuenta?',
      },
      'Ya tuve una mala experiencia': {
        Atento:
          'Siento que te haya pasado, {first_name}. Yo también iría con cuidado. ¿Me cuentas qué salió mal? Si esto fuera más de lo mismo, te lo diré.',
      },
      'Quiero investigar por mi cuenta': {
        Comprensivo:
          'Claro que sí, {first_name}. Lee las opiniones, también las negativas, y revisa las condiciones. Envíame cualquier duda y te la respondo o busco a alguien que pueda hacerlo.',
      },
    },
  },
  {
    name: 'Pregunta el precio',
    icon: 'tag',
    scripts: {
      '¿Cuánto cuesta?': {
        Detallado:
          'Con gusto te lo explico, {first_name}. Dime qué te interesa y te envío el precio completo, con el envío y cualquier cargo recurrente, para que no haya sorpresas.',
        Breve: 'Claro, {first_name}. ¿Qué opción te interesa? Te envío el total exacto.',
      },
      'Es muy caro': {
        Comprensivo:
          'Gracias por tu sinceridad, {first_name}. No quiero que gastes más de lo que te resulte cómodo. Si tienes un presupuesto en mente, te diré con franqueza si algo se ajusta.',
        Curioso:
          'Te entiendo, {first_name}. ¿Es más de lo que pensabas gastar o no tienes claro que valga la pena? Las dos respuestas están bien; solo me ayuda a saber qué te sirve.',
      },
      'Encontré algo más barato': {
        Abierto:
          'Haces bien en comparar, {first_name}. Envíame lo que encontraste y vemos las dos opciones. Si la otra te conviene más, adelante.',
      },
    },
  },
  {
    name: 'Necesita tiempo',
    icon: 'clock',
    scripts: {
      'Déjame pensarlo': {
        Tranquilo:
          'Por supuesto, {first_name}, tómate tu tiempo. ¿Quieres que te escriba la próxima semana o prefieres escribirme tú?',
        Curioso:
          'Claro, {first_name}. ¿Hay algo que todavía no tengas claro? Quizá pueda ahorrarte la búsqueda.',
      },
      'Retomar el contacto': {
        Amable:
          'Hola, {first_name}. Te escribo por lo que te envié. ¿Te surgió alguna pregunta? Sin ninguna prisa.',
        Breve: 'Hola, {first_name}. ¿Pudiste pensar en lo que hablamos?',
      },
      'Un último mensaje': {
        Cordial:
          'Hola, {first_name}. Parece que ahora no es el momento, así que lo dejo aquí. Si eso cambia, ya sabes dónde encontrarme. ¡Gracias por escucharme!',
      },
    },
  },
  {
    name: 'Quiere empezar',
    icon: 'rocket',
    scripts: {
      'Próximos pasos': {
        Guiado:
          '¡Qué bien, {first_name}! Puedo acompañarte con el pedido para que sepas exactamente qué recibes y cuánto cuesta. ¿Prefieres una llamada corta hoy o mañana?',
        Breve: '¡Genial, {first_name}! ¿Prefieres hacer el pedido por tu cuenta o que te acompañe?',
      },
      Gracias: {
        Cálido:
          'Gracias, {first_name}. Tu confianza significa mucho. Si algo no queda claro o no es lo que esperabas, escríbeme y te ayudo a resolverlo.',
      },
      '¿Cómo te va?': {
        Atento:
          'Hola, {first_name}. ¿Qué te está pareciendo todo? Me encantaría saber tu opinión sincera, incluido lo que no te guste.',
      },
    },
  },
];
