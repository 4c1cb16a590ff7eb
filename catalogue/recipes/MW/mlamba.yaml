title: {fr: Mlamba à l’arachide, en: Mlamba with groundnuts}
aliases: [mlamba wotendera, milamba]
summary:
  fr: Poisson-chat fumé du lac Chilwa ou de la Shire, attendri dans une sauce d’arachide.
  en: Smoked catfish from Lake Chilwa or the Shire, softened in a groundnut sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
freezes: true
starch: {side: mw-nsima, dish: {fr: Mlamba à l’arachide, en: Mlamba with groundnuts}, alternatives: [mw-kondowole-nature, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: creamy tan, toppings: [smoked_fish]}
ingredients:
  - 320 g smoked_catfish
  - 600 ml water
  - 3 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 70 g peanut_flour
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Brossez le silure fumé sous l’eau tiède, ôtez la tête et les épines, et partagez-le en portions.
    en: Scrub the smoked catfish under warm water, remove the head and spines, and divide it into portions.
  - fr: Faites-le frémir 30 min dans l’eau, à couvert, jusqu’à ce que la chair redevienne souple.
    en: Simmer it in the water for 30 min with a lid on, until the flesh is supple again.
  - fr: Ajoutez les tomates, l’oignon et la poudre d’arachide délayée dans une louche de jus. Salez et laissez 20 min à feu doux, en secouant la marmite.
    en: Add the tomatoes, onion and the ground peanuts slaked with a ladle of the liquid. Add salt and leave on low heat for 20 min, shaking the pot.
  - fr: Pendant ce temps, laissez bouillir 12 min l’eau et un tiers de la farine de maïs, avant d’y battre le reste pour un nsima ferme.
    en: Meanwhile, let the water and a third of the maize flour boil for 12 min, before beating in the rest for a firm nsima.
    for_starch: true
