title: {fr: Soupe du pêcheur, en: Senegalese fisherman’s soup}
aliases: [soupou dieune, suppu jën]
summary:
  fr: Bouillon de mérou et de légumes, servi le soir avec du pain pendant la saison fraîche.
  en: A grouper and vegetable broth, served with bread on evenings in the cool season.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
occasions: [iftar]
keeps: 2
starch: {side: sn-pain, dish: {fr: Soupe du pêcheur, en: Senegalese fisherman’s soup}, alternatives: [et-dabo]}
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [fish_steak, carrot, potato], finish: herbs}
ingredients:
  - 1 kg grouper | en darnes, avec la tête | in steaks, with the head
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 1 leek | émincé | sliced
  - 3 tomato | concassées | chopped
  - 2 sprig thyme
  - 1.5 l water
  - 2 carrot | en rondelles | sliced
  - 2 potato | en dés | diced
  - 1 scotch_bonnet optional
  - 1 lime
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites frémir la tête du mérou, sans les ouïes, 20 min dans l’eau avec le thym. Filtrez.
    en: Simmer the grouper head, gills removed, in the water with the thyme for 20 min. Strain.
  - fr: Étuvez l’oignon, le poireau et les tomates 6 min dans l’huile. Mouillez du bouillon, ajoutez les carottes, les pommes de terre et le piment entier, salez et cuisez 18 min.
    en: Sweat the onion, leek and tomatoes in the oil for 6 min. Add the stock, carrots, potatoes and whole Scotch bonnet, season and cook for 18 min.
  - fr: Pochez les darnes 8 min dans la soupe, sans bouillir.
    en: Poach the steaks in the soup for 8 min, without letting it boil.
  - fr: Enlevez le piment et pressez le citron vert.
    en: Discard the chilli and squeeze in the lime.
  - fr: Servez avec des tranches de baguette grillées.
    en: Serve with toasted slices of baguette.
    for_starch: true
