title: {fr: Cigares au jben, en: Fresh cheese cigars}
aliases: [briouates au fromage, briwat bel jben, بريوات بالجبن]
summary:
  fr: Rouleaux croustillants au fromage frais, aux olives et à la menthe, passés au four pour le ftour.
  en: Crisp rolls of fresh cheese, olives and mint, baked for breaking the fast.
type: starter
servings: 6
minutes: 40
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: plate, plating: pile, toppings: [roll gold, mint]}
ingredients:
  - 9 brick_pastry
  - 300 g fresh_cheese | bien égoutté | well drained
  - 1 egg
  - 50 g green_olives optional | hachées | chopped
  - 6 sprig mint | ciselée | shredded
  - 0.5 tsp black_pepper
  - 35 g butter | fondu | melted
steps:
  - fr: Écrasez le fromage frais avec l’œuf, les olives, la menthe et le poivre.
    en: Mash the fresh cheese with the egg, olives, mint and pepper.
  - fr: Coupez les feuilles de brick en deux et badigeonnez-les de beurre.
    en: Halve the brick pastry sheets and brush them with the butter.
  - fr: Déposez un boudin de farce, rabattez les côtés et roulez sans trop serrer.
    en: Lay on a finger of filling, fold in the sides and roll up, not too tightly.
  - fr: Rangez sur une plaque, soudure dessous, et cuisez 16 min au four préchauffé à 200 °C, jusqu’à ce qu’ils soient blonds.
    en: Set on a tray, seam down, and bake in a preheated oven at 200 °C for 16 min until pale gold.
