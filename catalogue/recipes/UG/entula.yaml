title: {fr: Entula en sauce, en: Entula stew}
aliases: [ntula, garden egg stew]
summary:
  fr: Petites aubergines amères et aubergine violette fondues à la tomate, une sauce du potager pour les patates douces.
  en: Small bitter garden eggs and purple aubergine cooked down with tomato, a garden sauce for sweet potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 3
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Entula en sauce, en: Entula stew}, alternatives: [ug-posho, ug-matooke-nature]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: chunky rust, toppings: [aubergine, tomato]}
ingredients:
  - 7 african_aubergine
  - 1 aubergine
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 1 tsp curry_powder
  - 250 ml water
  - 1.2 kg sweet_potato for_starch
  - salt
steps:
  - fr: Coupez les aubergines africaines en quatre ; pelez l’aubergine violette et taillez-la en dés.
    en: Quarter the African aubergines; peel the purple aubergine and dice it.
  - fr: Faites-les revenir 7 min dans l’huile avec l’oignon, puis ajoutez les tomates, le curry, l’eau et du sel.
    en: Fry them with the onion in the oil for 7 min, then add the tomatoes, curry powder, water and salt.
  - fr: "Couvrez et laissez 20 min à feu doux : les dés fondent et lient la sauce, les quartiers restent entiers."
    en: "Cover and leave on low heat for 20 min: the dice melt and bind the sauce, while the quarters stay whole."
  - fr: Pendant ce temps, épluchez les patates douces, coupez-les en deux et faites-les bouillir 22 min.
    en: Meanwhile, pare the sweet potatoes, halve them and boil for 22 min.
    for_starch: true
