title: {fr: Fufu de manioc, en: Cassava fufu}
aliases: [foufou de manioc, luku]
summary:
  fr: La boule de farine de manioc des deux rives du fleuve Congo, que l’on pince pour saisir sauces et légumes.
  en: The cassava flour ball of both banks of the Congo River, pinched off to pick up sauces and greens.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 360 g cassava_flour
  - 900 ml water
steps:
  - fr: Portez l’eau à gros bouillons et gardez-en une louche ou deux à portée de main.
    en: Bring the water to a rolling boil and keep a ladleful or so within reach.
  - fr: Baissez le feu, jetez-y la farine de manioc tamisée et malaxez 8 min au bâton, marmite bien calée. Mouillez avec l’eau gardée si la pâte résiste trop.
    en: Lower the heat, throw in the sifted cassava flour and knead with a wooden stick for 8 min, holding the pot steady. Wet it with the spare water if it resists too much.
  - fr: Quand le fufu est lisse et brillant, détachez-en des boules avec une assiette creuse humide.
    en: When the fufu is smooth and glossy, scoop it into balls with a damp soup plate.
