title: {fr: Télibo, en: Telibo}
aliases: [pâte noire, télibo wô]
summary:
  fr: La pâte noire de cossettes d’igname, légère et élastique, du centre et du nord du Bénin.
  en: The black dough of dried yam chips, light and elastic, from central and northern Benin.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball dark_brown}
ingredients:
  - 320 g yam_flour | de cossettes | from dried chips
  - 1 l water
steps:
  - fr: Tamisez la farine d’igname pendant que l’eau arrive à ébullition, puis mettez un bol de cette eau de côté.
    en: Sift the yam flour while the water comes to the boil, then put a bowl of that water to one side.
  - fr: Versez la farine d’un coup, baissez le feu et tirez la pâte vers vous 8 min à la palette, en la mouillant si elle durcit. Elle est cuite quand elle est brun foncé et luisante.
    en: Tip the flour in at once, turn down the heat and drag the dough towards you with a paddle for 8 min, wetting it if it stiffens. It is done when dark brown and glossy.
