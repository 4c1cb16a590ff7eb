title: {fr: Omelette du kiosque, en: Kiosk omelette with bread}
summary:
  fr: Des œufs bien dorés à l’oignon et à la tomate, servis avec du pain du matin jusqu’à la nuit.
  en: Eggs well browned with onion and tomato, served with bread from morning until night.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
same_as: ci-pain-omelette
art: {vessel: plate, plating: pool, base: omelette, toppings: [tomato, onion]}
ingredients:
  - 6 egg
  - 1 onion | haché | chopped
  - 2 tomato | épépinées, en dés | seeded and diced
  - 0.5 green_chilli optional | haché | chopped
  - 2 tbsp vegetable_oil
  - 0.5 tsp salt
  - 1.5 baguette
steps:
  - fr: Saisissez l’oignon, les tomates et le piment 3 min dans l’huile, à feu vif.
    en: Sear the onion, tomatoes and chilli in the oil over high heat for 3 min.
  - fr: Baissez le feu, recouvrez des œufs battus avec le sel et laissez dorer 4 min. Repliez en deux et attendez 1 min que le cœur soit pris.
    en: Lower the heat, cover with the eggs beaten with the salt and let them brown for 4 min. Fold in half and wait 1 min for the middle to set.
  - fr: Découpez en parts, à manger à l’assiette ou dans la baguette.
    en: Cut into portions, to eat from a plate or inside the baguette.
