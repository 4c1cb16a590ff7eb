title: {fr: Sauce oignon, en: Senegalese onion sauce}
aliases: [soos soble]
summary:
  fr: Oignons confits à la moutarde et au vinaigre, servis avec les grillades, les frites et les riz de fête.
  en: Onions cooked down with mustard and vinegar, served with grills, chips and party rice.
type: side
servings: 6
minutes: 50
frequency: everyday
occasions: [eid_adha, ceremony]
keeps: 3
freezes: true
art: {vessel: bowl, plating: pool, sauce: onion caramel, toppings: [olive]}
ingredients:
  - 7 onion | en dés | diced
  - 2 tbsp mustard
  - 2 tbsp vinegar
  - 3 clove garlic | pilé | pounded
  - 1 tsp black_pepper
  - 3 tbsp vegetable_oil
  - 4 gherkins optional | en rondelles | sliced
  - salt
steps:
  - fr: Laissez les oignons macérer 10 min avec la moutarde, le vinaigre, l’ail, le poivre et du sel.
    en: Let the onions steep for 10 min with the mustard, vinegar, garlic, pepper and salt.
  - fr: "Faites-en brunir une poignée 5 min dans l’huile à feu vif : elle donnera sa couleur à la sauce."
    en: Brown a handful in the oil over high heat for 5 min; this gives the sauce its colour.
  - fr: Ajoutez les autres et un fond d’eau et laissez confire 25 min à couvert sur feu doux. Terminez par les cornichons.
    en: Add the rest and a splash of water and cook, covered, on low heat for 25 min. Finish with the gherkins.
