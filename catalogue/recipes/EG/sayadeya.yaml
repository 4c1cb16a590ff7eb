title: {fr: Sayadeya, en: Sayadeya}
aliases: [sayadieh, samak sayadeya, صيادية]
summary:
  fr: Poisson au four et riz teint en brun par les oignons, le déjeuner des pêcheurs d’Alexandrie et de Port-Saïd.
  en: Baked fish and rice stained brown by onions, the fishermen’s lunch in Alexandria and Port Said.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: regional
occasions: [friday]
keeps: 1
goes_with: [eg-salatet-tahina, eg-salata-baladi]
art: {vessel: clay, plating: beside, base: rice brown, sauce: onion rust, toppings: [fish_steak, lime]}
ingredients:
  - 600 g white_fish_fillet
  - 280 g short_grain_rice
  - 4 onion | émincés | sliced
  - 3 tomato | mixées | blended
  - 4 clove garlic | pilées | crushed
  - 2 tsp cumin
  - 2 lime
  - 3 tbsp vegetable_oil
  - 480 ml water
  - salt
steps:
  - fr: Enduisez le poisson d’ail, de cumin, de sel et du jus des citrons verts.
    en: Coat the fish with the garlic, cumin, salt and lime juice.
  - fr: Dorez les oignons 12 min dans l’huile. Passez-en la moitié dans un plat à four avec les tomates et laissez l’autre cuire encore 8 min, jusqu’à ce qu’elle soit brun foncé.
    en: Fry the onions in the oil for 12 min. Move half to a baking dish with the tomatoes and cook the rest for 8 min more, until dark brown.
  - fr: Versez l’eau sur les oignons bruns, faites bouillir, salez, ajoutez le riz et laissez cuire à couvert 25 min à feu minimal.
    en: Pour the water onto the dark onions, boil, season, add the rice and cook, covered, for 25 min on the lowest heat.
  - fr: Pendant ce temps, enfouissez le poisson dans le plat et cuisez-le 22 min au four préchauffé à 200 °C, jusqu’à ce qu’il s’effeuille. Servez-le sur le riz.
    en: Meanwhile, bury the fish in the dish and bake in a preheated oven at 200 °C for 22 min, until it flakes. Serve it on the rice.
