title: {fr: Crabes farcis, en: Stuffed lagoon crabs}
summary:
  fr: Chair de crabe relevée et gratinée dans sa carapace, une entrée des restaurants de la côte.
  en: Spiced crab meat browned in its shell, a starter in restaurants along the coast.
type: starter
servings: 4
minutes: 65
festive: true
frequency: rare
keeps: 1
art: {vessel: plate, plating: pile, toppings: [crab, lime], finish: herbs}
ingredients:
  - 4 crab | gros, nettoyés | large, cleaned
  - 1 onion | haché fin | finely chopped
  - 1 tomato | hachée | chopped
  - 2 clove garlic | hachées | chopped
  - 1 green_chilli optional | haché | chopped
  - 8 sprig parsley
  - 50 g breadcrumbs
  - 25 g butter
  - 1 lime
  - salt
steps:
  - fr: Cuisez les crabes 12 min à l’eau bouillante salée. Décortiquez corps et pinces et lavez les carapaces.
    en: Boil the crabs in salted water for 12 min. Pick the flesh from bodies and claws and wash the top shells.
  - fr: Faites fondre l’oignon, l’ail, le piment et la tomate 7 min dans le beurre.
    en: Soften the onion, garlic, chilli and tomato in the butter for 7 min.
  - fr: Hors du feu, ajoutez la chair, le persil ciselé, le jus de citron vert et la moitié de la chapelure.
    en: Off the heat, add the crab, chopped parsley, lime juice and half the breadcrumbs.
  - fr: Garnissez les carapaces, couvrez du reste de chapelure et gratinez 10 min à 220 °C.
    en: Fill the shells, top with the remaining breadcrumbs and brown for 10 min at 220 °C.
