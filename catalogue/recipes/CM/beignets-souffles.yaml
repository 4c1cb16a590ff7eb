title: {fr: Beignets soufflés, en: Beignets soufflés}
aliases: [beignets au sucre]
summary:
  fr: Beignets creux et légers roulés dans le sucre, achetés par sachets dans les boulangeries le matin.
  en: Light, hollow fritters rolled in sugar, bought by the bag from bakeries in the morning.
type: snack
meals: [breakfast]
servings: 6
minutes: 60
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: pile, toppings: [fritter yellow], finish: sugar}
ingredients:
  - 180 g wheat_flour
  - 300 ml water
  - 70 g margarine
  - 4 egg
  - 1 sachet vanilla_sugar
  - 60 g sugar
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Portez l’eau à ébullition avec la margarine et le sucre vanillé. Jetez-y la farine d’un coup et tournez 2 min, jusqu’à former une boule.
    en: Bring the water to the boil with the margarine and vanilla sugar. Tip in the flour all at once and stir for 2 min, until it forms a ball.
  - fr: Laissez tiédir 5 min, puis incorporez les œufs un par un.
    en: Cool for 5 min, then beat in the eggs one at a time.
  - fr: Faites tomber de petites cuillerées dans l’huile à 160 °C, bien espacées. Comptez 8 min par fournée, le temps qu’elles éclatent, triplent et dorent.
    en: Drop small spoonfuls into the oil at 160 °C, well apart. Allow 8 min per batch for them to crack, triple in size and brown.
  - fr: Secouez les beignets égouttés dans un saladier avec le sucre.
    en: Shake the drained fritters in a bowl with the sugar.
