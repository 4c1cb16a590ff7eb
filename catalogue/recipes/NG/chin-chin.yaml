title: {fr: Chin chin, en: Chin chin}
summary:
  fr: Petits dés de pâte croquants à la muscade, frits par seaux entiers à l’approche de Noël.
  en: Crunchy little nutmeg cubes, fried by the bucketful as Christmas nears.
type: snack
servings: 8
minutes: 80
frequency: sometimes
occasions: [christmas, eid_fitr, ceremony]
keeps: 7
same_as: ci-croquettes
art: {vessel: bowl, plating: pile, toppings: [square tan]}
ingredients:
  - 420 g wheat_flour
  - 90 g sugar
  - 70 g margarine
  - 1 tsp nutmeg
  - 1 egg
  - 110 ml evaporated_milk
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Frottez du bout des doigts la farine, le sucre, la muscade et la margarine. Liez avec l’œuf et le lait concentré non sucré en une pâte ferme et laissez-la 15 min.
    en: Rub the flour, sugar, nutmeg and margarine with your fingertips. Bind with the egg and evaporated milk to a stiff dough and leave for 15 min.
  - fr: Abaissez-la à l’épaisseur d’un crayon et quadrillez-la en dés de la taille d’un ongle.
    en: Roll it pencil-thick and cut it criss-cross into fingernail-sized dice.
  - fr: Faites-les frire 4 min par fournée dans l’huile à 170 °C, dans une marmite haute car elle mousse.
    en: Fry them for 4 min per batch in the oil at 170 °C, in a tall pot as it foams.
  - fr: Sortez-les blonds et étalez-les ; ils foncent et durcissent en refroidissant.
    en: Take them out pale gold and spread them; they darken and harden as they cool.
