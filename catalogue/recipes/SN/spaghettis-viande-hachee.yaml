title: {fr: Spaghettis à la viande hachée, en: Dakar spaghetti with mince}
summary:
  fr: Spaghettis cassés et bœuf haché relevé au nokoss, la pâte d’aromates pilés, pour les soirs pressés.
  en: Broken spaghetti with mince seasoned with nokoss, the pounded aromatic paste, for busy evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: plate, plating: beside, base: noodles, sauce: minced brown, toppings: [pepper green]}
ingredients:
  - 350 g minced_beef
  - 1 tbsp vegetable_oil
  - 3 onion | hachés | chopped
  - 0.5 green_pepper
  - 3 clove garlic
  - 1 dried_chilli
  - 0.5 tsp black_pepper
  - 1 tbsp tomato_paste
  - 2 tsp mustard
  - 350 g spaghetti
  - salt
steps:
  - fr: Égrenez le bœuf haché 5 min dans l’huile à feu vif, avec les oignons.
    en: Break up the minced beef in the oil with the onions over high heat for 5 min.
  - fr: Pilez le poivron, l’ail, le piment, le poivre et du sel. Ajoutez ce nokoss à la viande avec le concentré de tomate, la moutarde et un peu d’eau ; mijotez 15 min.
    en: Pound the green pepper, garlic, chilli, black pepper and salt. Add this nokoss to the meat with the tomato paste, mustard and a little water; simmer for 15 min.
  - fr: Pendant ce temps, cassez les spaghettis en deux et cuisez-les 10 min à l’eau salée.
    en: Meanwhile, snap the spaghetti in half and cook it in salted water for 10 min.
  - fr: Égouttez, étalez dans un plat et recouvrez de viande.
    en: Drain, spread on a platter and cover with the meat.
