title: {fr: Crabes farcis, en: Saint-Louis stuffed crabs}
summary:
  fr: Chair de crabe relevée et gratinée dans sa carapace, une entrée des vieilles tables saint-louisiennes.
  en: Spiced crab meat browned in its shell, a starter from the old tables of Saint-Louis.
type: starter
servings: 4
minutes: 70
art: {vessel: plate, plating: pile, toppings: [crab, lime], finish: herbs}
ingredients:
  - 1.2 kg crab
  - 60 g breadcrumbs
  - 80 ml milk
  - 25 g butter
  - 1 onion | haché fin | finely chopped
  - 2 clove garlic | haché | chopped
  - 1 bird_chilli | haché | chopped
  - 3 tbsp parsley | haché | chopped
  - 1 lime
  - salt
steps:
  - fr: Ébouillantez les crabes 15 min. Une fois tièdes, récupérez toute la chair, jetez les branchies et lavez les carapaces.
    en: Boil the crabs for 15 min. Once cool enough, pick out all the flesh, discard the gills and wash the shells.
  - fr: Faites fondre l’oignon, l’ail et le piment 5 min dans le beurre.
    en: Soften the onion, garlic and chilli in the butter for 5 min.
  - fr: Ajoutez le crabe, le persil, le lait et les deux tiers de la chapelure. Remuez 2 min, salez et pressez le citron vert.
    en: Add the crab, parsley, milk and two thirds of the breadcrumbs. Stir for 2 min, season and squeeze in the lime.
  - fr: Remplissez les carapaces, couvrez du reste de chapelure et gratinez 10 min à 220 °C.
    en: Fill the shells, cover with the remaining crumbs and brown at 220 °C for 10 min.
