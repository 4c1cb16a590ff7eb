title: {fr: Dattes à la crème, en: Dates with cream}
summary:
  fr: Les dattes de l’Adrar trempées dans la crème et le beurre, par quoi commence tout repas d’invités.
  en: Adrar dates dipped in cream and butter, the way every meal for guests begins.
type: starter
servings: 4
minutes: 10
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 0
art: {vessel: plate, plating: pile, sauce: creamy white, toppings: [date]}
ingredients:
  - 20 dates | moelleuses | soft
  - 100 ml cream | épaisse | thick
  - 15 g butter | très mou | very soft
steps:
  - fr: Battez le beurre, puis ajoutez la crème peu à peu et fouettez 2 min, jusqu’à ce qu’elle se tienne.
    en: Beat the butter, then add the cream gradually and whisk for 2 min, until it holds.
  - fr: Mettez-la dans une coupelle au centre d’un plateau et disposez les dattes autour.
    en: Put it in a small dish in the centre of a tray and arrange the dates around it.
  - fr: Chassez le noyau d’une pression du pouce et servez-vous du fruit comme d’une cuillère.
    en: Push out the stone with your thumb and use the fruit as a scoop.
