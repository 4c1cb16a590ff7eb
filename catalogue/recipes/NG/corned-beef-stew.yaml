title: {fr: Sauce corned-beef et plantain, en: Corned beef stew with plantain}
aliases: [corned beef sauce]
summary:
  fr: La sauce de dépannage des cuisines nigérianes, sur du plantain bouilli, matin ou soir.
  en: The standby sauce of Nigerian kitchens, over boiled plantain, morning or night.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Sauce corned-beef, en: Corned beef stew}, alternatives: [ng-boiled-yam, ng-white-rice, za-sliced-bread]}
art: {vessel: plate, plating: beside, base: tubers yellow, sauce: minced red, toppings: [pepper green, onion]}
ingredients:
  - 4 ripe_plantain for_starch | encore fermes | still firm
  - 1 tin corned_beef
  - 4 tomato | concassées | chopped
  - 1 onion | en anneaux | in rings
  - 0.5 scotch_bonnet optional | haché | chopped
  - 0.5 green_pepper | en dés | diced
  - 1 tbsp vegetable_oil
  - 0.5 tsp curry_powder
steps:
  - fr: Faites compoter l’oignon, les tomates, le piment et le curry 9 min dans l’huile, à feu assez vif.
    en: Cook down the onion, tomatoes, Scotch bonnet and curry powder in the oil over fairly high heat for 9 min.
  - fr: Pendant ce temps, tronçonnez les plantains avec leur peau et faites-les bouillir 15 min, jusqu’à ce qu’elle se fende.
    en: Meanwhile, cut the plantains into lengths, skin on, and boil for 15 min, until the skin splits.
    for_starch: true
  - fr: Ajoutez le corned-beef en gros éclats et le poivron. Chauffez 3 min en remuant à peine, pour garder des morceaux ; il suffit à saler la sauce.
    en: Add the corned beef in big flakes and the green pepper. Heat for 3 min, barely stirring, to keep some chunks; it salts the stew enough.
  - fr: Pelez les plantains et couvrez-les de sauce.
    en: Peel the plantains and cover them with the sauce.
    for_starch: true
