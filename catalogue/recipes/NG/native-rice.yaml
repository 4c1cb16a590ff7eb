title: {fr: Iwuk edesi, en: Iwuk edesi}
aliases: [native jollof, native rice, palm oil rice]
summary:
  fr: Le riz du village, à l’huile rouge, au poisson fumé et au basilic africain, fait avec les provisions du placard.
  en: Village rice with palm oil, smoked fish and scent leaf, made from what the cupboard holds.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
freezes: true
goes_with: [ng-dodo]
art: {vessel: pot, plating: crown, base: rice orange, toppings: [smoked_fish, leaves], finish: herbs}
ingredients:
  - 320 g rice
  - 160 g smoked_catfish
  - 3 tbsp palm_oil
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional | pilé | pounded
  - 1 tbsp soumbala | iru | iru
  - 2 tbsp ground_crayfish
  - 0.5 bunch scent_leaf
  - 700 ml water
  - salt
steps:
  - fr: Trempez le silure fumé 5 min dans de l’eau chaude, ouvrez-le et ôtez les arêtes.
    en: Soak the smoked catfish in hot water for 5 min, open it up and remove the bones.
  - fr: Faites revenir l’oignon, le piment et le soumbala 4 min dans l’huile de palme, sans la laisser fumer.
    en: Fry the onion, Scotch bonnet and locust beans in the palm oil for 4 min, without letting it smoke.
  - fr: Ajoutez le poisson, la poudre de crevettes, l’eau et du sel. Au premier bouillon, versez le riz lavé, couvrez et laissez 20 min à petit feu.
    en: Add the fish, ground crayfish, water and salt. As it comes to the boil, add the washed rice, cover and leave on a low flame for 20 min.
  - fr: Enfouissez le basilic africain ciselé dans le riz tendre et laissez-le infuser 3 min hors du feu.
    en: Bury the shredded scent leaf in the tender rice and let it infuse off the heat for 3 min.
