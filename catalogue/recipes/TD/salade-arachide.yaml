title: {fr: Salade de concombre à l’arachide, en: Cucumber and peanut salad}
aliases: [salade de fagouss]
summary:
  fr: Concombre et tomate dans une sauce crue d’arachide et de citron vert, servis par les grandes chaleurs.
  en: Cucumber and tomato in an uncooked peanut and lime dressing, served in the hottest weather.
type: starter
servings: 4
minutes: 15
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: enamel, plating: pool, sauce: creamy beige, toppings: [cucumber, tomato, chilli green]}
ingredients:
  - 2 cucumber
  - 1 tomato
  - 3 spring_onion
  - 3 tbsp peanut_paste
  - 2 lime
  - 1 clove garlic
  - salt
steps:
  - fr: Pelez les concombres et coupez-les en petits dés, ainsi que la tomate. Salez et laissez 8 min dans une passoire posée sur un bol.
    en: Peel the cucumbers and dice them small, along with the tomato. Salt and leave for 8 min in a sieve over a bowl.
  - fr: Délayez la pâte d’arachide avec le jus recueilli, celui des citrons verts et l’ail écrasé.
    en: Thin the peanut butter with the collected liquid, the lime juice and the crushed garlic.
  - fr: Enrobez-en les légumes et finissez par les oignons verts.
    en: Coat the vegetables in it and finish with the spring onions.
