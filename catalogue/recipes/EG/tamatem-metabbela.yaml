title: {fr: Tamatem metabbela, en: Tamatem metabbela}
aliases: [tamatem mekhalela, طماطم متبلة]
summary:
  fr: Quartiers de tomate sous un hachis d’ail vinaigré, préparés juste avant le déjeuner.
  en: Tomato wedges under a vinegared garlic relish, made just before lunch.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [tomato], finish: herbs}
ingredients:
  - 5 tomato | fermes | firm
  - 4 clove garlic
  - 1 green_chilli optional
  - 8 sprig dill
  - 1 tsp cumin
  - 2 tbsp vinegar
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Rangez les tomates en quartiers, chair vers le haut, et salez-les.
    en: Arrange the tomatoes in wedges, flesh upwards, and salt them.
  - fr: Hachez ensemble l’ail, le piment et l’aneth, puis ajoutez le cumin, le vinaigre et l’huile.
    en: Chop the garlic, chilli and dill together, then add the cumin, vinegar and oil.
  - fr: Déposez ce hachis sur chaque quartier et laissez pénétrer 20 min au frais.
    en: Spoon this relish on each wedge and let it sink in for 20 min in the fridge.
