title: {fr: Gaari, en: Gaari}
aliases: [bouillie du Nord, bouillie de mil à l’arachide]
summary:
  fr: Bouillie peule de mil à l’arachide et au tamarin, servie le matin et chaque soir de ramadan.
  en: A Fulani millet porridge with peanut and tamarind, served in the morning and every evening of Ramadan.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: regional
occasions: [iftar, suhoor]
keeps: 1
goes_with: [cm-beignets-de-riz, cm-beignets-koki]
art: {vessel: calabash, plating: pool, base: porridge tan}
ingredients:
  - 160 g millet_flour
  - 70 g peanut_paste
  - 25 g tamarind
  - 60 g sugar
  - 1.3 l water
steps:
  - fr: Couvrez le tamarin d’un peu d’eau chaude. Délayez la pâte d’arachide dans les deux tiers de l’eau et faites bouillir 12 min en surveillant.
    en: Cover the tamarind with a little hot water. Mix the peanut butter into two thirds of the water and boil for 12 min, watching the pot.
  - fr: Mélangez la farine de mil au reste de l’eau, versez dans la casserole et remuez 10 min à feu doux.
    en: Mix the millet flour with the rest of the water, pour into the pan and stir for 10 min over low heat.
  - fr: Pressez le tamarin et ajoutez son jus filtré une fois la bouillie épaissie. Ajoutez le sucre et servez à la louche.
    en: Squeeze the tamarind and add its strained juice once the porridge has thickened. Add the sugar and ladle out.
