title: {fr: Sauce kaani, en: Kaani sauce}
aliases: [soos kaani, sauce piment sénégalaise]
summary:
  fr: La purée de piment cuite que chacun dose à la pointe de la cuillère, sur les sandwichs comme sur le riz.
  en: The cooked chilli purée that everyone adds a dab at a time, to sandwiches and rice alike.
type: side
servings: 12
minutes: 35
frequency: everyday
keeps: 5
freezes: true
art: {vessel: bowl, plating: pool, sauce: smooth red, toppings: [chilli]}
ingredients:
  - 5 scotch_bonnet
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 3 tbsp vegetable_oil
  - 1 bay_leaf
  - 2 tbsp vinegar
  - salt
steps:
  - fr: Avec des gants, équeutez les piments et mixez-les avec les tomates, l’oignon et l’ail.
    en: Wearing gloves, pull the stalks off the Scotch bonnets and blend them with the tomatoes, onion and garlic.
  - fr: Fenêtre ouverte, cuisez cette purée 22 min à feu doux dans l’huile avec le laurier et du sel, jusqu’à ce qu’elle ne rende plus d’eau.
    en: With a window open, cook the purée in the oil with the bay leaf and salt on low heat for 22 min, until no longer watery.
  - fr: Ajoutez le vinaigre et mettez en pot propre. La sauce se garde cinq jours au réfrigérateur.
    en: Add the vinegar and spoon into a clean jar. It keeps for five days in the fridge.
