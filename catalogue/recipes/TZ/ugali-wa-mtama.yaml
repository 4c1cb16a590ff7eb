title: {fr: Ugali de sorgho, en: Sorghum ugali}
aliases: [ugali wa mtama, umutsima w’amasaka]
summary:
  fr: Pâte rousse de sorgho, le féculent des régions trop sèches pour le maïs.
  en: A russet sorghum meal, the staple where it is too dry for maize.
type: side
servings: 4
minutes: 25
frequency: regional
keeps: 1
art: {vessel: calabash, plating: pool, base: ball rust}
ingredients:
  - 900 ml water
  - 360 g sorghum_flour
steps:
  - fr: Troublez l’eau d’une poignée de farine de sorgho et chauffez en fouettant, jusqu’à ce que cette bouillie légère bouillonne.
    en: Cloud the water with a handful of the sorghum flour and heat, whisking, until this light gruel is bubbling.
  - fr: Ajoutez le reste en pluie et retournez à la spatule 14 min sur feu doux, pour une pâte lourde et sans grumeaux. Servez-la en un seul dôme.
    en: Sprinkle in the rest and turn with a paddle for 14 min on low heat, to a heavy dough with no lumps. Serve it as one dome.
