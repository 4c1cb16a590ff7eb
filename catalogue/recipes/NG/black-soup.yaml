title: {fr: Sauce noire d’Edo, en: Edo black soup}
aliases: [omoebe]
summary:
  fr: Herbes amères et parfumées broyées dans le jus de palme, une sauce familiale du pays esan.
  en: Bitter and fragrant leaves ground into palm fruit extract, a family soup of Esanland.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: regional
keeps: 3
freezes: true
starch: {side: ng-semo, dish: {fr: Sauce noire d’Edo, en: Edo black soup}, alternatives: [ng-pounded-yam, ng-eba, ng-poundo, ng-amala, ng-akpu, ng-wheat-swallow]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: smooth black red, toppings: [meat, smoked_fish]}
ingredients:
  - 450 g beef | en morceaux | in pieces
  - 100 g smoked_fish | sans arêtes | boned
  - 250 g palm_nut_pulp
  - 2 bunch scent_leaf
  - 60 g bitterleaf | lavées | washed
  - 8 uziza_leaves
  - 1 onion
  - 1 scotch_bonnet optional
  - 2 tbsp ground_crayfish
  - 320 g fine_semolina for_starch
  - salt
steps:
  - fr: Faites bouillir doucement le bœuf et l’oignon haché 50 min, bien couverts d’eau salée.
    en: Gently boil the beef and chopped onion for 50 min, well covered with salted water.
  - fr: Ajoutez la pulpe de noix de palme, le poisson fumé et la poudre de crevettes et laissez épaissir 15 min.
    en: Add the palm nut pulp, smoked fish and ground crayfish and let it thicken for 15 min.
  - fr: Mixez en pâte fine le basilic africain, les feuilles de ndolé, l’uziza et le piment. Versez dans la marmite et cuisez 10 min ; le vert tourne au noir.
    en: Blend the scent leaf, bitterleaf, uziza leaves and Scotch bonnet to a fine paste. Pour into the pot and cook for 10 min; the green turns black.
  - fr: Pendant ce temps, épaississez la semoule 8 min dans deux fois et demie son volume d’eau bouillante en écrasant les grumeaux, et roulez-la en boules.
    en: Meanwhile, thicken the semolina for 8 min in two and a half times its volume of boiling water, crushing any lumps, and roll it into balls.
    for_starch: true
