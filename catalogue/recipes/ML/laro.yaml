title: {fr: Laro, en: Laro}
summary:
  fr: Sorgho concassé mijoté avec arachide, oseille et poisson fumé, un plat aigrelet que l’on porte aux convalescents.
  en: Cracked sorghum simmered with peanuts, sorrel and smoked fish, a gently sour dish taken to convalescents.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 2
art: {vessel: calabash, plating: pool, base: porridge tan, toppings: [smoked_fish, leaves, chilli]}
ingredients:
  - 280 g sorghum
  - 1.9 l water
  - 3 tomato | écrasées | crushed
  - 80 g sorrel_leaves
  - 150 g smoked_catfish | sans arêtes | boned
  - 110 g peanut_flour
  - 1 scotch_bonnet optional
  - salt
steps:
  - fr: Concassez le sorgho au moulin en grains fins, puis lavez-le pour éliminer le son.
    en: Crack the sorghum in a grinder to fine grits, then wash away the bran.
  - fr: Amenez l’eau à ébullition avec les tomates, l’oseille, le silure fumé et du sel.
    en: Bring the water to the boil with the tomatoes, sorrel, smoked catfish and salt.
  - fr: Mélangez le sorgho et la poudre d’arachide et versez-les en tournant. Cuisez 45 min à feu doux, en décollant souvent le fond.
    en: Mix the sorghum with the ground peanuts and stir them in. Cook on low heat for 45 min, scraping the bottom often.
  - fr: Posez le piment entier dessus et laissez-le parfumer 15 min. Servez quand le laro est lisse et brillant.
    en: Sit the whole Scotch bonnet on top and let it scent the pot for 15 min. Serve when the laro is smooth and shiny.
