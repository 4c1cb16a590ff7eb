title: {fr: Crabes farcis, en: Gabonese stuffed crabs}
summary:
  fr: Chair de crabe de mangrove relevée et gratinée dans sa carapace, une entrée de fête de l’Estuaire.
  en: Mangrove crab meat, spiced and browned in its shell, a festive starter from Estuaire province.
type: starter
servings: 4
minutes: 90
festive: true
frequency: rare
keeps: 1
same_as: ci-crabes-farcis
art: {vessel: plate, plating: pile, toppings: [crab, lime], finish: herbs}
ingredients:
  - 1.2 kg crab
  - 1 onion
  - 3 clove garlic
  - 1 tomato
  - 0.5 scotch_bonnet optional
  - 12 sprig parsley
  - 50 g breadcrumbs
  - 30 g butter
  - 1 lime
  - salt
steps:
  - fr: Cuisez les crabes brossés 15 min à l’eau bouillante. Ouvrez-les, jetez les branchies, récupérez la chair et lavez les carapaces.
    en: Cook the scrubbed crabs for 15 min in boiling water. Open them, discard the gills, pick out the flesh and wash the shells.
  - fr: Faites fondre dans le beurre l’oignon, l’ail, la tomate et le piment hachés très fin, 6 min.
    en: Soften the very finely chopped onion, garlic, tomato and Scotch bonnet in the butter for 6 min.
  - fr: Ajoutez la chair, le persil, la moitié de la chapelure, le jus du citron vert et du sel.
    en: Add the crab, parsley, half the breadcrumbs, the lime juice and salt.
  - fr: Remplissez les carapaces, couvrez du reste de chapelure et gratinez 12 min à 210 °C.
    en: Fill the shells, top with the remaining breadcrumbs and brown for 12 min at 210 °C.
