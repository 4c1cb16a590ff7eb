title: {fr: Banatages, en: Banatages}
aliases: [banadhej, banataj, بناضج]
summary:
  fr: Croquettes ovales de pomme de terre au cœur de viande, servies aux fêtes juives tunisiennes.
  en: Oval potato croquettes with a meat centre, served at Tunisian Jewish celebrations.
type: starter
servings: 6
minutes: 80
frequency: regional
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [fritter gold, lime yellow]}
ingredients:
  - 900 g potato
  - 220 g minced_beef
  - 1 onion | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 0.5 lemon
  - 2 egg | battus | beaten
  - 90 g breadcrumbs
  - 750 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Faites cuire les pommes de terre entières 28 min, pelez-les et réduisez-les en purée sèche. Salez et laissez refroidir.
    en: Boil the potatoes whole for 28 min, peel and mash them dry. Season and leave to cool.
  - fr: Pendant ce temps, rissolez le bœuf haché et l’oignon 10 min, puis ajoutez persil et jus de citron.
    en: Meanwhile, brown the minced beef and onion for 10 min, then add the parsley and lemon juice.
  - fr: Creusez des boules de purée, garnissez-les de viande et refermez-les en fuseaux. Passez-les dans l’œuf et la chapelure.
    en: Hollow out balls of mash, fill with meat and close into ovals. Coat in the egg and breadcrumbs.
  - fr: Immergez-les sans les serrer, 3 min par fournée, dans l’huile à 185 °C ; plus froide, elle les ferait éclater.
    en: Submerge a few at a time in the oil at 185 °C for 3 min per batch; any cooler and they burst.
