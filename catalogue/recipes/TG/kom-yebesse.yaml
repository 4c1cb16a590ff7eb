title: {fr: Kom et sardines, en: Kom with sardines}
aliases: [dokounou, yébéssé]
summary:
  fr: Boule de maïs fermenté, sardines en boîte et piment écrasé, le repas que l’on emporte à la plage de Lomé.
  en: A fermented maize dumpling, tinned sardines and crushed pepper, the meal taken to Lomé beach.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: ball beige, sauce: chunky red, toppings: [small_fish, tomato, onion purple]}
ingredients:
  - 4 kenkey | kom | kom
  - 3 tin tinned_sardines
  - 4 green_chilli optional
  - 1 clove garlic
  - 3 tomato
  - 1 red_onion
  - salt
steps:
  - fr: Ramollissez le kenkey 12 min dans de l’eau frémissante, sans le déballer.
    en: Soften the kenkey in simmering water for 12 min, without unwrapping it.
  - fr: Pendant ce temps, écrasez au mortier les piments, l’ail et du sel.
    en: Meanwhile, grind the chillies, garlic and salt in a mortar.
  - fr: Ajoutez les tomates et l’oignon rouge en dés, et un filet du jus des sardines.
    en: Add the diced tomatoes and red onion, and a trickle from the sardine tins.
  - fr: Ouvrez les boules et servez-vous de leurs feuilles comme assiettes pour les sardines et la sauce.
    en: Open the dumplings and use their husks as plates for the sardines and sauce.
