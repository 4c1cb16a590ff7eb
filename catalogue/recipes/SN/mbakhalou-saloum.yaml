title: {fr: Mbakhalou Saloum, en: Mbakhalou Saloum}
aliases: [mbaxalu Saalum, mbakhal Saloum]
summary:
  fr: Riz moelleux du bassin arachidier, mêlé en fin de cuisson d’arachide, de nététou et de poisson séché pilés.
  en: Soft rice from the peanut basin, folded at the last with pounded peanuts, locust beans and dried fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 1
goes_with: [sn-beugueudj, sn-ataya]
art: {vessel: enamel, plating: crown, base: rice tan, toppings: [smoked_fish, beans cream, chilli, lime]}
ingredients:
  - 80 g black_eyed_peas
  - 1.7 l water
  - 20 g guedj
  - 1 onion | haché | chopped
  - 120 g kethiakh | sans peau ni arêtes | skinned and boned
  - 120 g peanut_flour
  - 1 tbsp soumbala
  - 4 spring_onion
  - 2 dried_chilli optional
  - 500 g broken_rice
  - 1 lime
  - salt
steps:
  - fr: Faites bouillir le niébé 10 min à gros bouillons dans l’eau, puis 25 min à couvert avec l’oignon et le guedj.
    en: Boil the black-eyed beans hard in the water for 10 min, then for 25 min under a lid with the onion and fermented fish.
  - fr: Pendant ce temps, pilez le kéthiakh avec le soumbala, les oignons verts et les piments. Incorporez la poudre d’arachide pour obtenir un sable humide.
    en: Meanwhile, pound the kethiakh with the locust beans, spring onions and chillies. Mix in the ground peanuts to make damp crumbs.
  - fr: Versez le riz rincé dans la marmite, salez peu et cuisez 10 min à feu moyen, jusqu’à ce que l’eau affleure.
    en: Add the rinsed rice to the pot, salt lightly and cook over medium heat for 10 min, until the water is level with it.
  - fr: Creusez un puits, tassez-y le mélange pilé et recouvrez-le de riz. Laissez 20 min à couvert sur feu très doux.
    en: Make a well, pack in the pounded mixture and draw the rice over it. Leave covered on very low heat for 20 min.
  - fr: Mélangez le tout à la spatule et servez avec le citron vert en quartiers.
    en: Fold everything together and serve with the lime in wedges.
