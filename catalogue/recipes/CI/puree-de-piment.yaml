title: {fr: Piment des maquis, en: Maquis chilli relish}
aliases: [purée de piment]
summary:
  fr: Le condiment frit, très fort, dont une pointe accompagne toutes les grillades.
  en: The fried, very hot relish, a dab of which goes with every grill.
type: side
servings: 12
minutes: 30
frequency: everyday
keeps: 5
freezes: true
art: {vessel: clay, plating: pool, sauce: minced red orange, toppings: [chilli]}
ingredients:
  - 6 scotch_bonnet
  - 2 onion
  - 1 tomato
  - 4 clove garlic
  - 20 g ginger
  - 1 tbsp ground_crayfish
  - 6 tbsp vegetable_oil
  - 1 tsp salt
steps:
  - fr: Équeutez les piments avec des gants et mixez-les avec les oignons, la tomate, l’ail et le gingembre.
    en: Wearing gloves, remove the stalks from the Scotch bonnets and blend the chillies with the onions, tomato, garlic and ginger.
  - fr: Fenêtre ouverte, cuisez cette purée 18 min dans l’huile à feu doux, jusqu’à ce qu’elle ne rende plus de vapeur.
    en: With a window open, cook the mixture in the oil on low for 18 min, until it stops steaming.
  - fr: Ajoutez la poudre de crevettes et le sel, remuez 2 min et mettez en pot. Se garde cinq jours au réfrigérateur.
    en: Add the ground crayfish and salt, stir for 2 min and spoon into a jar. It keeps for five days in the fridge.
