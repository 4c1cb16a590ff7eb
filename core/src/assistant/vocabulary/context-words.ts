import { splitWords, stemWord } from '../../text';

/** Words with which people describe their household and day. They do not make a request off-topic. */
export const CONTEXT_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    accidentally achete ado adore again aime aimerait aller allow alone already amazing ami amie ans
    area arrive arrivent arriving attention back bag bande beau beaucoup beaux bed belle belly best
    big bled boite bored boss bought boulot boutique boyfriend break brother bunch bureau buy campus
    cedis celebre cfa chaleur chama changer cherche cheri cherie chez childhood choice church class
    colleague collegue coloc colocataire coming commence compte compter congelateur connaitre connu
    copain copine country cours coursemate cousin cousine crowd cuisson culture cupboard curieuse
    curieux curious dad daughter day debarquent decouverte decouvrir deja dirait dirhams discover
    dish dit during early ecole ecouler eglise either else emporter enfance ennuie entier epouse
    epoux essaie essayer estomac etudiant etudiante euros everybody everyday everyone explore
    famille family famous fancy father fcfa feel feeling femme ferait few fiance fiancee fille fils
    find finir first flatmate fois forgot found francs freezer frere fridge friend gars gater gens
    girlfriend got gouter grand grande grandi grandma grandmere grandmother grandpa granny grew gros
    grosse guys gym habite habitude heritage hier hiver holiday home homemade homesick honest hostel
    house housemate hubby hungry husband idea idee imam impression irait jamais jour journee jumeaux
    kilo kitchen ladies lads late later law left live lived loads local locale looking lot lying
    magasin maison mamie manque many marche mari market marre match meal mec meeting memes mere
    messe miss missing mom monde monsieur morceau mosque mosquee mother mum myself naira nan
    national nationale neighbour nephew neveu new next niece nique nostalgie nostalgique nothing nouveau
    nouvelle offert office old oncle only option originaire oublie pack pantry papa papi paquet
    parent partir partner passer pasteur pastor patron pause paye pays pendant people pere picnic
    piece pique placard plairait plaisir plait plat please plein plenty pleut pluie populaire
    popular preparation prevoir problem probleme prochain prochaine prof proper put quartier
    question raining rainy rappelle real recette recipe region remind reminds rentre rentree rentrer
    rentrons repas reste reunion roommate roots rue sachet saison same school season sejour sell
    sells semaine seul seule seulement shift shillings sister sitting soeur sold something sors
    sortir sounds souvenir souvent spoil sport start starting stomach street student studio suffit
    summer supermarche supermarket surprise table taf tante tard taste teen tele tempting tente
    terroir tester tin tired tonton top tot town tradition travail treat trouve trouver try trying
    tuber tubers tummy tv twins uncle used usually utilise utiliser vacances varier vecu vend
    vendent venir ventre verse video viennent viens vient village ville visit visiting voisin
    voisine voyager vrai vraie watching week weekday weeknight whip whole wife winter wondering work
    years
  `),
);

export const isContextWord = (word: string): boolean =>
  CONTEXT_WORDS.has(word) || CONTEXT_WORDS.has(stemWord(word));
